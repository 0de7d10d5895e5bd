import { createCipheriv, createDecipheriv } from 'node:crypto';

/** Customers go by a pseudonym, so that no CPF is written as it is in a token or on disk. */
export interface Customers {
  idOf(cpf: string): string;
  cpfOf(customer: string): string;
}

export function createCustomers(secret: string): Customers {
  // A CPF fits in one block, and the same CPF must always give the same id.
  const cipherSettings = ['aes-256-ecb', Buffer.from(secret, 'hex'), null] as const;
  return {
    idOf(cpf) {
      const cipher = createCipheriv(...cipherSettings);
      return cipher.update(cpf, 'utf8', 'hex') + cipher.final('hex');
    },
    cpfOf(customer) {
      const decipher = createDecipheriv(...cipherSettings);
      return decipher.update(customer, 'hex', 'utf8') + decipher.final('utf8');
    },
  };
}
