// With the root's Metro and Babel configs, both entry points compile alike and share one cache.
module.exports = require('../metro.config.cjs');
