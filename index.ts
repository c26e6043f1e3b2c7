import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createElement } from 'react';

import { deviceServices } from '@/services/deviceServices';
import { colors } from '@/theme';

import { App } from './App';

void preventAutoHideAsync();
void setBackgroundColorAsync(colors.canvas);

registerRootComponent(() => createElement(App, { services: deviceServices }));
