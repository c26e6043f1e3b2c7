import { registerRootComponent } from 'expo';

import { App } from '../App';
import { applyDisplayParameters } from './previewDisplay';
import { createPreviewServices } from './previewServices';

const parameters = new URLSearchParams(location.search);
applyDisplayParameters(parameters);
const services = createPreviewServices(parameters);

registerRootComponent(() => <App services={services} />);
