import './noEval';
import {App} from '../src/App';
import {mount} from './mount';

mount(<App />);

// A new release takes over at the next start, never in the middle of a sale.
void navigator.serviceWorker.register('/sw.js');
