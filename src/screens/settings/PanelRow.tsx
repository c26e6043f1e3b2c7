import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { ModalPanel } from '@/components/ModalPanel';
import { usePanelState } from '@/hooks/usePanelState';

import { SettingsRow } from './SettingsRow';

interface PanelRowProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A row that opens `children` in a modal panel. */
export function PanelRow({ icon, title, children }: PanelRowProps) {
  const [isOpen, setIsOpen] = usePanelState<true>();
  return (
    <>
      <SettingsRow
        aria-label={title}
        icon={icon}
        title={title}
        accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalPanel title={title} onDismiss={() => setIsOpen(null)}>
          {children}
        </ModalPanel>
      )}
    </>
  );
}
