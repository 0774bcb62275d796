import {Component, type ReactNode} from 'react';
import {translate} from '../i18n/useText';
import {reportCrash} from '../platform/crashReports';
import {Button} from './Button';
import {Splash} from './Splash';
import {Empty} from './States';

/** The cart and the queue live outside the screens, so drawing those again loses nothing. */
export class CrashGuard extends Component<{children: ReactNode}, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override componentDidCatch(error: Error) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Splash>
        <Empty icon="alert-circle-outline" message={translate('shell.crashed')}>
          <Button
            label={translate('common.continue')}
            onPress={() => this.setState({crashed: false})}
          />
        </Empty>
      </Splash>
    );
  }
}
