import { useStore } from 'zustand'
import {
    type Delivery,
    getDelivery,
    isAbout,
} from '../../services/patroller/outbox/writes'
import { useServices } from '../ServicesContext'

/** How far an occurrence, or all that was done on a round but its route, has got. */
export function useDelivery(id: string): Delivery {
    return useStore(useServices().outbox.store, ({ items }) =>
        getDelivery(
            items.filter((item) => item.kind !== 'track' && isAbout(item, id)),
        ),
    )
}
