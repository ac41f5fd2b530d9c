// Lets this file import the root's config, which is TypeScript.
import 'tsx/cjs';

export { default } from '../app.config';
