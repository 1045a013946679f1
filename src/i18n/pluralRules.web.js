// Every browser has Intl.PluralRules, so the polyfill stays out of the web build.
