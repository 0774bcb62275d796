import {View} from 'react-native';
import {CARD, IconTile} from '../../../components/Card';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useLayout} from '../../../hooks/useLayout';
import {useText} from '../../../i18n/useText';
import {useOpenView} from '../../../navigations/view';
import {isInMenu, useViews} from '../../../navigations/views';

export function ViewTiles() {
  const t = useText();
  const openView = useOpenView();
  const {wide} = useLayout();
  const views = useViews().filter(view => isInMenu(view) && view.name !== 'Home');
  return (
    <View testID="view-tiles" className="-m-1.5 flex-row flex-wrap">
      {views.map(({name, title, icon}) => (
        <View key={name} className={`p-1.5 ${wide ? 'w-1/5' : 'w-1/3'}`}>
          <Tappable
            onPress={() => openView(name)}
            className={`${CARD} grow items-center gap-2 px-1 py-4`}>
            <IconTile icon={icon} />
            <Txt look="small" className="text-center font-bold">
              {t(title)}
            </Txt>
          </Tappable>
        </View>
      ))}
    </View>
  );
}
