/** Thrown by a route of the in-memory API to answer with a coded error. */
export class Refusal extends Error {
  constructor({ status = 400, ...details }) {
    super(details.message);
    this.status = status;
    this.details = details;
  }
}
