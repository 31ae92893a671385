export type EmergencyServices = object;
