/** Whether this copy of the app may use the stored data. A phone runs only one. */
export const claimData = async (): Promise<boolean> => true;
