import {showFailure, showSuccess} from '../components/notices';
import {translate} from '../i18n/useText';
import {shareText} from '../platform/files';

export async function share(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') showSuccess(translate('common.copied'));
  } catch (error) {
    showFailure(error);
  }
}
