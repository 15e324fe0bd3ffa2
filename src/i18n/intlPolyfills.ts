// Hermes lacks Intl.PluralRules, which i18next needs, and the time zone offsets that @date-fns/tz
// reads from Intl.DateTimeFormat. Each import depends on the ones above it. The `force` variants
// skip feature detection, which is slow on Android, so both platforms run the same tested code.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
