// `reason` is a key of `backup.refusals`.
export class Refusal extends Error {
  constructor(reason) {
    super(`The backup was refused: ${reason}`);
    this.reason = reason;
  }
}

export function refuseUnless(condition, reason) {
  if (!condition) throw new Refusal(reason);
}
