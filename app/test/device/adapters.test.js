// The cases share one Jest file, so that React Native loads once.
import './tokenVault.cases';
import './gallery.cases';
import './photoFiles.cases';
import './camera.cases';
import './DateTimePicker.cases';
import './releaseEntry.cases';
