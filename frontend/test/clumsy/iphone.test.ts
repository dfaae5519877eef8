// A clumsy person with a camera that reads every code in each frame.
import { testShifts } from './shifts';

testShifts({ seedsFrom: 0 });
