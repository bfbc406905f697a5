/** An error response of the fake server. `code` is one of the codes in server/openapi.yaml. */
export class FakeApiError extends Error {
    constructor(status, code) {
        super(`The fake server answered ${status} ${code}`);
        this.status = status;
        this.code = code;
    }
}
