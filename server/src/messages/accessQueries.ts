import type { Db } from '../platform/database.ts'

export interface PressedEmergency {
    readonly id: string
    readonly round_id: string | null
    readonly patroller_id: string | null
}

/** The emergency that a press belongs to. A round keeps its id even from a press that was sent with it. */
export function selectPressedEmergency(
    db: Db,
    orgId: string,
    pressId: string,
): Promise<PressedEmergency | undefined> {
    return db
        .selectFrom('sos_presses')
        .innerJoin('alerts', 'alerts.id', 'alert_id')
        .select(['alerts.id', 'round_id', 'patroller_id'])
        .where('sos_presses.id', '=', pressId)
        .where('org_id', '=', orgId)
        .where((row) =>
            row.not(
                row.exists(
                    row
                        .selectFrom('rounds')
                        .select('rounds.id')
                        .where('rounds.id', '=', pressId),
                ),
            ),
        )
        .executeTakeFirst()
}
