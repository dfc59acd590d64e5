import { useStore } from 'zustand'
import {
    type Delivery,
    deliveryOf,
    isAbout,
} from '../../services/field/outbox/writes'
import { useServices } from '../ServicesContext'

/** How far an occurrence, or all that was done on a round but its route, has got. */
export function useDelivery(id: string): Delivery {
    return useStore(useServices().outbox.store, ({ items }) =>
        deliveryOf(
            items.filter((item) => item.kind !== 'track' && isAbout(item, id)),
        ),
    )
}
