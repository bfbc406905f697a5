/** A problem with the developer's machine. Its message says what to do, so no stack is shown. */
class SetupError extends Error {
    constructor(message) {
        super(message);
        this.stack = message;
    }
}

function exitWithError(error) {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
}

module.exports = { SetupError, exitWithError };
