const axios = jest.requireActual('axios');

// No test reaches a network, unless it gives the client an adapter of its own.
axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('offline', 'ERR_NETWORK'));

module.exports = axios;
