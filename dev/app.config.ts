import 'tsx/cjs';

import config from '../app.config';

// Paths in a config are relative to its own project.
export default { ...config, web: { ...config.web, favicon: `../${config.web?.favicon}` } };
