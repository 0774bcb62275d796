import {businessFields, changedFields, type Business} from '@pos/core';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Badge, Card, IconTile} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {Icon} from '../../components/Icon';
import {showSuccess} from '../../components/notices';
import {Page, Screen} from '../../components/Screen';
import {Tappable} from '../../components/Tappable';
import {Txt} from '../../components/Txt';
import {ThemeProvider, useTheme} from '../../context/ThemeContext';
import {useTill} from '../../context/TillContext';
import {useSubmit} from '../../hooks/useSubmit';
import {orBlank, useTypedForm} from '../../hooks/useTypedForm';
import {useText} from '../../i18n/useText';
import {paletteFor} from '../../theme/palette';
import {newId} from '../../utils/newId';

const SWATCHES = {
  indigo: '',
  blue: '#1D63D8',
  teal: '#0F766E',
  green: '#2F7D32',
  orange: '#C2410C',
  brown: '#7B4B2A',
  pink: '#BE185D',
  purple: '#7E22CE',
} as const;

const hexColor = businessFields.shape.brandColor.unwrap();
const schema = businessFields.extend({brandColor: orBlank(hexColor)});

/** The whole screen takes the colour as it is chosen, as a preview. */
function BrandForm({business}: {business: Business}) {
  const t = useText();
  const {dark} = useTheme();
  const submit = useSubmit();
  const [operationId, setOperationId] = useState(newId);
  const {control, handleSubmit, setValue, formState} = useTypedForm(schema, {
    name: business.name,
    brandColor: business.brandColor ?? '',
  });
  const [name, typedColor] = useWatch({control, name: ['name', 'brandColor']});

  const save = handleSubmit(async fields => {
    const data = {id: business.id, changes: changedFields(business, fields)};
    if (!(await submit([{id: operationId, kind: 'business.save', data}]))) return;
    setOperationId(newId());
    showSuccess(t('common.saved'));
  });

  return (
    <ThemeProvider dark={dark} brandColor={hexColor.safeParse(typedColor).data}>
      <Screen back title={t('view.Brand')}>
        <Page>
          <Card className="flex-row items-center">
            <IconTile icon="storefront-outline" />
            <Txt look="title" tone="brandInk" className="flex-1">
              {name}
            </Txt>
            <View>
              <Badge label={t('brand.preview')} />
            </View>
          </Card>
          <Card className="gap-4">
            <TextField control={control} name="name" label={t('founding.name')} />
            <View
              role="radiogroup"
              aria-label={t('brand.color')}
              className="flex-row flex-wrap gap-3">
              {(Object.keys(SWATCHES) as (keyof typeof SWATCHES)[]).map(swatch => {
                const color = SWATCHES[swatch];
                const chosen = color === typedColor.toUpperCase();
                return (
                  <Tappable
                    key={swatch}
                    role="radio"
                    aria-label={t(`brand.${swatch}`)}
                    aria-checked={chosen}
                    onPress={() => setValue('brandColor', color, {shouldValidate: true})}
                    className="h-14 w-14 items-center justify-center rounded-2xl"
                    style={{backgroundColor: paletteFor(dark, color).brand}}>
                    {chosen && <Icon name="check" size={26} tone="white" />}
                  </Tappable>
                );
              })}
            </View>
            <TextField
              control={control}
              name="brandColor"
              label={t('brand.color')}
              hint={t('brand.colorHint')}
              placeholder="#5558F0"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <Button label={t('common.save')} busy={formState.isSubmitting} onPress={save} />
          </Card>
        </Page>
      </Screen>
    </ThemeProvider>
  );
}

export default function BrandScreen() {
  const {business} = useTill();
  // The view stays mounted, and must not go on holding what another device has since changed.
  return <BrandForm key={`${business.name}${business.brandColor}`} business={business} />;
}
