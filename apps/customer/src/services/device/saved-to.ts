/** Where a picture went, or `refused` if the customer keeps the app out of their photos. */
export type SavedTo = 'photos' | 'downloads' | 'refused';
