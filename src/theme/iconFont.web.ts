import icons from '../../assets/icons.woff2'

/** Only the icons in use. With this loaded under its name, the icon set does not fetch the whole font. */
export const iconFont = { MaterialDesignIcons: icons }
