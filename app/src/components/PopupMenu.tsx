import {useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import {Menu, MenuOption, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {useTheme} from '../context/ThemeContext';
import {IconButton} from './Button';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface MenuAction {
  label: string;
  icon: IconName;
  onSelect: () => unknown;
}

export interface PopupMenuHandle {
  open(): void;
}

/** Three dots that open a list of actions. */
export function PopupMenu({
  label,
  actions,
  ref,
}: {
  label: string;
  actions: MenuAction[];
  ref?: Ref<PopupMenuHandle>;
}) {
  const {colors} = useTheme();
  const menu = useRef<Menu>(null);
  const open = () => void menu.current?.open();
  useImperativeHandle(ref, () => ({open}));
  const frame = {
    width: 220,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.card,
  };
  return (
    <Menu ref={menu}>
      <MenuTrigger disabled customStyles={{TriggerTouchableComponent: Untouched}}>
        <IconButton icon="dots-vertical" tone="muted" label={label} onPress={open} />
      </MenuTrigger>
      <MenuOptions optionsContainerStyle={frame}>
        {actions.map(({label: name, icon, onSelect}, index) => (
          <MenuOption key={name} disableTouchable style={{padding: 0}}>
            <Tappable
              ref={index === 0 ? first => first?.focus() : undefined}
              onPress={() => void menu.current?.close().then(onSelect)}
              className="min-h-12 flex-row items-center gap-3 px-4">
              <Icon name={icon} tone="brandInk" />
              <Txt look="strong">{name}</Txt>
            </Tappable>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

// The trigger only anchors the menu; the button inside it takes the tap.
const Untouched = ({children}: {children: ReactNode}) => children;
