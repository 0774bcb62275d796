import './noEval';
import {enableScreens} from 'react-native-screens';
import {App} from '../src/App';
import {mount} from './mount';

// Takes the views that are not on show out of the page's layout and tab order.
enableScreens();
mount(<App />);

// A new release takes over at the next start, never in the middle of a sale.
void navigator.serviceWorker.register('/sw.js');
