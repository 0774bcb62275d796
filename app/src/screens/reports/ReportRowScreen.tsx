import {Button} from '../../components/Button';
import {SectionTitle} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import type {ReportProps} from '../../navigations/reports/ReportStack';
import {ReportView} from './components/ReportView';

export function ReportRowScreen({route, navigation}: ReportProps<'ReportRow'>) {
  const t = useText();
  const {type, request, title} = route.params;
  const openEverySale = () =>
    navigation.push('ReportRow', {
      title,
      type: 'transaction',
      request: {...request, of: 'product'},
    });
  return (
    <Screen back title={t(`report.${type}`)}>
      <ReportView type={type} request={request} title={`${t(`report.${type}`)}: ${title}`}>
        <SectionTitle title={title}>
          {type === 'variant' && (
            <Button kind="tinted" label={t('reports.itsSales')} onPress={openEverySale} />
          )}
        </SectionTitle>
      </ReportView>
    </Screen>
  );
}
