export const map = {
    label: 'Map',
    planView: 'Plan view, without map tiles',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    fit: 'Show everything',
    cluster: '{{count}} patrollers close together',
} as const
