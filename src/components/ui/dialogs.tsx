/** Menus and confirmations that any event handler can open. `DialogHost` renders them. */
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { playHaptic } from '@/lib/haptics';

import { Button } from './Button';
import { Section, SectionRow } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface DialogState {
  isOpen: boolean;
  title: string;
  content: ReactNode;
  onHidden?(): void;
}

const useDialogStore = create<DialogState>(() => ({ isOpen: false, title: '', content: null }));

/** Opens a sheet. Resolves once it is hidden: to the value given to `close`, or undefined. */
export function showDialog<Result>(
  title: string,
  renderContent: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const close = (result?: Result) =>
      useDialogStore.setState({ isOpen: false, onHidden: () => resolve(result) });
    useDialogStore.setState({
      isOpen: true,
      title,
      content: renderContent(close),
      onHidden: () => resolve(undefined),
    });
  });
}

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  onPress(): unknown;
}

type MenuAction = Pick<MenuItem, 'onPress'>;

/** False entries are left out, so that an item can be conditional. */
export async function showMenu(
  title: string,
  items: (MenuItem | false)[],
  renderHeader?: (choose: (action: MenuAction) => void) => ReactNode,
): Promise<void> {
  playHaptic('selection');
  const chosenItem = await showDialog<MenuAction>(title, (close) => (
    <>
      {renderHeader?.(close)}
      <Section>
        {items
          .filter((item) => item !== false)
          .map((item) => (
            <SectionRow
              key={item.label}
              label={item.label}
              icon={item.icon}
              description={item.description}
              color={item.isDestructive ? 'accentDanger' : undefined}
              hasChevron={false}
              onPress={() => close(item)}
            />
          ))}
      </Section>
    </>
  ));
  await chosenItem?.onPress();
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  const isConfirmed = await showDialog<boolean>(title, (close) => (
    <>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => close(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => close(false)} />
    </>
  ));
  if (isConfirmed && isDestructive) playHaptic('warning');
  return isConfirmed === true;
}

export function closeDialog(): void {
  useDialogStore.setState({ isOpen: false });
}

export function DialogHost() {
  const { isOpen, title, content } = useDialogStore();
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={closeDialog}
      onHidden={() => useDialogStore.getState().onHidden?.()}
    >
      {content}
    </Sheet>
  );
}
