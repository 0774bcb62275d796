import {useEffect, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeSurface} from '../context/ThemeContext';
import {useLayout} from '../hooks/useLayout';
import {useText} from '../i18n/useText';
import {Button, IconButton} from './Button';
import {IconTile} from './Card';
import type {IconName} from './Icon';
import {Notices} from './notices';
import {Txt} from './Txt';

export interface SheetProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
}

const openSheets: ((covered: boolean) => void)[] = [];

/** Whether a later sheet lies over this one, which hides it from screen readers. */
function useCovered(): boolean {
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    openSheets.at(-1)?.(true);
    openSheets.push(setCovered);
    return () => {
      openSheets.splice(openSheets.indexOf(setCovered), 1);
      openSheets.at(-1)?.(false);
    };
  }, []);
  return covered;
}

/** A bottom sheet on phones and a dialog on wider screens. It is open while it is rendered. */
export function Sheet({title, subtitle, icon, onClose, children, footer}: SheetProps) {
  const t = useText();
  const {wide} = useLayout();
  const {top, bottom} = useSafeAreaInsets();
  const covered = useCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={onClose}>
      <ThemeSurface>
        <KeyboardAvoidingView
          behavior="padding"
          className={`flex-1 bg-black/60 ${wide ? 'items-center justify-center' : 'justify-end'}`}
          style={{paddingTop: top}}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            style={{paddingBottom: bottom}}
            className={`max-h-[92%] w-full border-line bg-page ${wide ? 'max-w-xl rounded-3xl border' : 'rounded-t-[30px] border-t'}`}>
            <View className="flex-row items-center gap-3 py-4 pl-5 pr-3">
              {icon && <IconTile icon={icon} />}
              <View className="flex-1">
                <Txt role="heading" aria-level={2} look="title">
                  {title}
                </Txt>
                {subtitle ? (
                  <Txt look="small" tone="muted">
                    {subtitle}
                  </Txt>
                ) : null}
              </View>
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-5">
              {children}
            </ScrollView>
            {footer && (
              <View className="flex-row gap-3 border-t border-line px-5 py-4">{footer}</View>
            )}
          </View>
        </KeyboardAvoidingView>
        <Notices />
      </ThemeSurface>
    </Modal>
  );
}

interface ConfirmProps extends Pick<SheetProps, 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({message, confirmLabel, onConfirm, ...sheet}: ConfirmProps) {
  const t = useText();
  const footer = (
    <>
      <Button
        kind="outline"
        className="flex-1"
        label={t('common.cancel')}
        onPress={sheet.onClose}
      />
      <Button kind="danger" className="flex-1" label={confirmLabel} onPress={onConfirm} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Txt>{message}</Txt>
    </Sheet>
  );
}

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  formState: {isDirty: boolean; isSubmitting: boolean};
  onSave: () => unknown;
  saveLabel?: string;
}

/** A sheet with Cancel and Save, which asks before it drops what was typed. */
export function FormSheet({
  formState: {isDirty, isSubmitting},
  onSave,
  saveLabel,
  onClose,
  children,
  ...sheet
}: FormSheetProps) {
  const t = useText();
  const [asking, setAsking] = useState(false);
  const leave = () => (isDirty ? setAsking(true) : onClose());
  const footer = (
    <>
      <Button kind="outline" className="flex-1" label={t('common.cancel')} onPress={leave} />
      <Button
        className="flex-[2]"
        label={saveLabel ?? t('common.save')}
        busy={isSubmitting}
        onPress={onSave}
      />
    </>
  );
  return (
    <Sheet {...sheet} onClose={leave} footer={footer}>
      {children}
      {asking && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardBody')}
          confirmLabel={t('common.discard')}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
