/** Something that whoever runs the server can put right. Its message says what. */
export class OperatorError extends Error {}
