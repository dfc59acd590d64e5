/** Every table, as Kysely sees it. Each file in `tables/` adds one concept's tables by module augmentation. */
export interface Tables {
    client_ids: {
        owner_id: string
        kind: keyof Tables
        client_id: string
        record_id: string
    }
}
