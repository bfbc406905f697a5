const { once } = require('node:events');
const net = require('node:net');
const { SetupError } = require('./setup_error');

/** Listens on `port`, closes again and returns the port number. Port 0 selects a free one. */
async function probePort(port) {
    const server = net.createServer().listen(port);
    await once(server, 'listening');
    const boundPort = server.address().port;
    await once(server.close(), 'close');
    return boundPort;
}

function findFreePort() {
    return probePort(0);
}

/** Reads a port from the environment variable `variableName` and checks that it is free. */
async function readFreePort(variableName, defaultPort) {
    const port = process.env[variableName] || defaultPort;
    try {
        return await probePort(Number(port));
    } catch (error) {
        throw new SetupError(
            `Port ${port} is not available (${error.code}).\n` +
                `Stop the program that uses it, or set ${variableName}, for example\n` +
                `  ${variableName}=${await findFreePort()} npm run dev`,
        );
    }
}

module.exports = { findFreePort, readFreePort };
