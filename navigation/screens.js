import AboutScreen from '../pages/about/about_screen';
import DocumentScreen from '../pages/about/document_screen';
import HomeScreen from '../pages/home/home_screen';
import MorningGateScreen from '../pages/morning_gate/morning_gate_screen';
import NightGateScreen from '../pages/night_gate/night_gate_screen';
import NoteDetailScreen from '../pages/note_detail/note_detail_screen';
import PaywallScreen from '../pages/paywall/paywall_screen';
import PracticeGateScreen from '../pages/practice_gate/practice_gate_screen';
import ExportScreen from '../pages/settings/backup/export_screen';
import ImportScreen from '../pages/settings/backup/import_screen';
import AppsScreen from '../pages/settings/editors/apps_screen';
import PlaceScreen from '../pages/settings/editors/place_screen';
import TimesScreen from '../pages/settings/editors/times_screen';
import SettingsScreen from '../pages/settings/settings_screen';
import SetupAppsScreen from '../pages/setup/setup_apps_screen';
import SetupPlaceScreen from '../pages/setup/setup_place_screen';
import SetupTimesScreen from '../pages/setup/setup_times_screen';
import WelcomeScreen from '../pages/welcome/welcome_screen';

/** The screen of each route name. */
export const SCREENS = {
    Welcome: WelcomeScreen,
    PracticeGate: PracticeGateScreen,
    SetupApps: SetupAppsScreen,
    SetupTimes: SetupTimesScreen,
    SetupPlace: SetupPlaceScreen,
    Paywall: PaywallScreen,
    Home: HomeScreen,
    MorningGate: MorningGateScreen,
    NightGate: NightGateScreen,
    NoteDetail: NoteDetailScreen,
    Settings: SettingsScreen,
    SettingsTimes: TimesScreen,
    SettingsApps: AppsScreen,
    SettingsPlace: PlaceScreen,
    SettingsExport: ExportScreen,
    SettingsImport: ImportScreen,
    About: AboutScreen,
    Document: DocumentScreen,
};
