// A chunk of its own, which only a family's members load.
export { io } from 'socket.io-client';
