import { registerRootComponent } from 'expo';

import App from './App';
import AppListPicker from './pages/app_picker/app_list_picker';
import { requireHttpsUrl } from './services/api/api_url';
import { createDeviceServices } from './services/device_services';

const services = createDeviceServices({
    apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
    AppListPicker,
});

function ReleaseRoot() {
    return <App services={services} />;
}

registerRootComponent(ReleaseRoot);
