import { customerInputSchema, requiredLineSchema } from './fieldSchemas';

/** A saved customer needs only a name; a job asks for the rest before it becomes active. */
export const savedCustomerSchema = customerInputSchema.extend({ name: requiredLineSchema });
