// Lets this file import the root's config, which is TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import config from '../app.config';

// The root's paths start at the root, and Expo would look for them in this folder.
const favicon = config.web?.favicon && path.resolve(__dirname, '..', config.web.favicon);

export default { ...config, web: { ...config.web, favicon } };
