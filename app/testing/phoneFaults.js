import STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// The test renderer accepts anything. These are what a phone throws on, or silently drops.

const TEXT_HOSTS = ['Text', 'TextInput', 'RCTText', 'RCTVirtualText'];
const LENGTHS =
  /^(margin|padding|inset|(min|max)?(width|height)$|top$|left$|right$|bottom$|flexBasis|fontSize|lineHeight)|(gap|radius)$/i;
const KEYWORDS = {
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
};
// Roles that both systems accept. Not 'slider', which VoiceOver cannot move.
const ROLES =
  /^(alert|button|checkbox|dialog|group|heading|img|link|list|listitem|none|presentation|progressbar|radio|radiogroup|status|switch|tab|tablist|timer)$/;

function isUsable(name, value) {
  if (value === undefined || value === null) return true;
  if (!STYLES[name] || Number.isNaN(value)) return false;
  if (KEYWORDS[name]) return KEYWORDS[name].includes(value);
  if (LENGTHS.test(name)) {
    return Number.isFinite(value) || /^(auto|-?[\d.]+%)$/.test(value);
  }
  return !STYLES[name].process || STYLES[name].process(value) !== undefined;
}

function faultsOf({ type, props, children }) {
  const faults = [];
  // Drawings and navigation bars have properties of their own.
  const styles = type.startsWith('RNS') ? [] : [props.style, props.contentContainerStyle];
  for (const style of styles.flat(Infinity).filter(Boolean)) {
    for (const [name, value] of Object.entries(style)) {
      if (!isUsable(name, value)) faults.push(`<${type}> has the style ${name}: ${value}`);
    }
  }
  if (props.role && !ROLES.test(props.role)) faults.push(`<${type}> has the role ${props.role}`);
  for (const child of children ?? []) {
    if (typeof child !== 'string') faults.push(...faultsOf(child));
    else if (!TEXT_HOSTS.includes(type)) faults.push(`"${child}" is in a <${type}>, not a <Text>`);
  }
  return faults;
}

/** What is wrong for a phone in `screen.toJSON()`, in words. */
export const phoneFaults = (tree) => [...new Set([tree ?? []].flat().flatMap(faultsOf))];
