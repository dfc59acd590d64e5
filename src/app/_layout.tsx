export { ErrorScreen as ErrorBoundary } from '../screens/shell/ErrorScreen'
export { RoleGuard as default } from '../screens/shell/RoleGuard'
