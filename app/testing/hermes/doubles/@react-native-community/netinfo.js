export default { configure() {}, addEventListener: () => () => {} };
