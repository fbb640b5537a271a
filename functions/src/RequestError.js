/** An expected refusal. `code` is the failure kind that the app shows, or `invalid_request`. */
class RequestError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'RequestError';
    this.code = code;
  }
}

module.exports = { RequestError };
