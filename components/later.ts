// All that the trips list can be drawn without. See `start/LoadsLater.tsx`.

export {BackupScreen} from './backup';
export {DiverEditorScreen} from './divereditor';
export {DiversScreen} from './divers';
export {ExportScreen} from './export';
export {LicencesScreen} from './licences';
export {PlannerScreen} from './planner';
export {SettingsScreen} from './settings';
export {ShareScreen} from './share';
export {TissuesScreen} from './tissues';
export {TripDetailScreen} from './tripdetail';
export {TripMenu} from './trips/TripMenu';
export {TripSheet} from './trips/TripSheet';
