import type { Translated } from '@wardline/domain/locales/languages'
import type { map as english } from '../en/map'

export const map: Translated<typeof english> = {
    label: 'Mapa',
    planView: 'Vista de plano, sin cartografía',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    fit: 'Mostrar todo',
    cluster: '{{count}} vigilantes muy próximos',
}
