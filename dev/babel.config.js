// Whether a project has this file is part of Metro's cache key, which must match the root's.
module.exports = require('../babel.config');
