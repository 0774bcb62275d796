// What Hermes lacks and our libraries expect. The web build does not load this.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import structuredClone from '@ungap/structured-clone';
import {config} from 'zod';

Object.assign(globalThis, {structuredClone});

// Hermes would have to compile the code that Zod generates, on every start.
config({jitless: true});
