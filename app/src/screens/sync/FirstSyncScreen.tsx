import {groupThousands} from '@pos/core';
import {useEffect, useState} from 'react';
import {Animated, Text, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Page} from '../../components/Screen';
import {ProgressBar} from '../../components/ProgressBar';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useTheme} from '../../context/ThemeContext';
import {useSyncStatus} from '../../hooks/useSync';
import {explain, useText} from '../../i18n/useText';
import {AccountActions} from '../auth/components/AccountActions';
import {percentOf} from './percentOf';

// A sliver shows from the start, so that the screen never looks stuck.
const LEAST_PERCENT = 6;

function RisingFill({percent, color}: {percent: number; color: string}) {
  const [level] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const toValue = Math.max(LEAST_PERCENT, percent);
    const rising = Animated.timing(level, {toValue, duration: 400, useNativeDriver: false});
    rising.start();
    return rising.stop;
  }, [level, percent]);
  const height = level.interpolate({inputRange: [0, 100], outputRange: ['0%', '100%']});
  return (
    <Animated.View
      style={{position: 'absolute', left: 0, right: 0, bottom: 0, height, backgroundColor: color}}
    />
  );
}

export function FirstSyncScreen() {
  const t = useText();
  const {colors} = useTheme();
  const {loop} = useDevice();
  const {failure, progress} = useSyncStatus();
  const percent = percentOf(progress);
  const title = t(failure ? 'firstSync.failed' : 'firstSync.title');
  return (
    <View className="flex-1 bg-page">
      <RisingFill percent={percent} color={failure ? colors.danger : colors.brand} />
      <Page className="grow items-center justify-center p-6">
        <View className="w-full max-w-sm items-center gap-3 rounded-[30px] border border-line bg-card p-8 shadow-lg">
          <View className="h-[70px] w-[70px] items-center justify-center rounded-full bg-raised">
            <Icon
              name={failure ? 'cloud-off-outline' : 'cloud-download-outline'}
              size={34}
              tone={failure ? 'dangerInk' : 'brandInk'}
            />
          </View>
          <Txt role="heading" look="strong" className="text-center uppercase tracking-widest">
            {title}
          </Txt>
          {failure ? (
            <View className="w-full gap-2">
              <Txt role="alert" tone="muted" className="mb-2 text-center">
                {explain({code: failure})}
              </Txt>
              <Button icon="refresh" label={t('common.retry')} onPress={loop.sync} />
              <AccountActions />
            </View>
          ) : (
            <>
              <Text className="text-5xl font-black text-brandInk">
                {percent}
                <Text className="text-lg font-bold text-muted">%</Text>
              </Text>
              <ProgressBar label={title} percent={percent} />
              <Txt look="small" tone="muted" className="text-center">
                {progress
                  ? t(`sync.${progress.step}`, {
                      done: groupThousands(progress.done),
                      total: groupThousands(progress.total),
                    })
                  : t('firstSync.body')}
              </Txt>
            </>
          )}
        </View>
      </Page>
    </View>
  );
}
