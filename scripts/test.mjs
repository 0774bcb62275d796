import {step} from './shell.mjs';
import {installTestTools} from './testTools.mjs';

installTestTools();
step('Formatting', 'npx', ['prettier', '--check', '--cache', '--log-level=warn', '.']);
step('Lint', 'npx', ['eslint', '--max-warnings=0', '.']);
step('Types', 'npm', ['run', '--silent', 'types']);
step('Unit and server tests, on SQLite and PostgreSQL', 'npx', ['vitest', 'run']);
step('Browser journeys', 'npx', ['playwright', 'test']);
