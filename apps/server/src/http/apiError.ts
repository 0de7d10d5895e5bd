/** A refusal that the user may read. Its message is Portuguese and holds none of their data. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Also the answer for another user's id, which must look the same as an unknown one. */
export const notFound = () => new ApiError(404, 'not_found', 'Não encontramos o que você procura');

export const tooManyRequests = () =>
  new ApiError(429, 'rate_limited', 'Muitas tentativas. Aguarde um pouco e tente novamente');

export const signedOut = () => new ApiError(401, 'unauthorised', 'Sua sessão terminou. Entre novamente');
