// Hermes has none. i18next would then look for a singular in Korean, and settle for the English one.
import 'intl-pluralrules';
