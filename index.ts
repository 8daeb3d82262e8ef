// Android runs a notification's handler with no screen mounted, so it is registered first.
import './src/platform/notifications';
import './src/features/shell/start';
