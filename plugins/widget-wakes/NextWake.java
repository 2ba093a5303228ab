package widget;

import java.io.BufferedReader;
import java.io.File;
import java.io.FileReader;
import java.io.IOException;
import java.text.ParseException;
import java.text.SimpleDateFormat;
import java.util.Calendar;
import java.util.GregorianCalendar;
import java.util.Locale;
import java.util.TimeZone;

/** Chooses the next alarm. It uses no Android classes, so plain javac can compile and test it. */
final class NextWake {
    /**
     * The first of the file's wall-clock times after now, or the next midnight if that is sooner
     * or the file is missing or bad.
     */
    static long after(long now, TimeZone zone, File times) {
        Calendar midnight = new GregorianCalendar(zone);
        midnight.setTimeInMillis(now);
        midnight.set(Calendar.HOUR_OF_DAY, 24);
        midnight.set(Calendar.MINUTE, 0);
        midnight.set(Calendar.SECOND, 0);
        midnight.set(Calendar.MILLISECOND, 0);
        long next = midnight.getTimeInMillis();

        SimpleDateFormat wallClock = new SimpleDateFormat("yyyy-MM-dd HH:mm", Locale.US);
        wallClock.setTimeZone(zone);
        try (BufferedReader lines = new BufferedReader(new FileReader(times))) {
            for (String line = lines.readLine(); line != null; line = lines.readLine()) {
                long time = wallClock.parse(line).getTime();
                if (time > now) next = Math.min(next, time);
            }
        } catch (IOException | ParseException error) {
            // Midnight and the periodic update still come, and each rewrites the file.
        }
        return next;
    }
}
