import {config} from 'zod';

// The content security policy forbids the code that Zod would otherwise generate.
config({jitless: true});
