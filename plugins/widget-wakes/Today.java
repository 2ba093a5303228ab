package widget;

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.ComponentName;
import android.content.Context;
import android.content.Intent;
import android.util.Log;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.io.File;
import java.util.TimeZone;

/** Turns clock events into widget updates, and keeps one inexact alarm armed for the next. */
public class Today extends RNWidgetProvider {
    private static final long WINDOW_MS = 10 * 60 * 1000;

    @Override
    public void onReceive(Context context, Intent intent) {
        // Not ".WIDGET...", which the parent takes for a click.
        String refresh = context.getPackageName() + ".REFRESH";
        String action = intent.getAction();
        AppWidgetManager widgets = AppWidgetManager.getInstance(context);
        if (action == null || widgets == null) return;
        int[] ids = widgets.getAppWidgetIds(new ComponentName(context, Today.class));

        if (action.equals(refresh)
            || action.equals(Intent.ACTION_TIME_CHANGED)
            || action.equals(Intent.ACTION_TIMEZONE_CHANGED)
            || action.equals(Intent.ACTION_BOOT_COMPLETED)
            || action.equals(Intent.ACTION_MY_PACKAGE_REPLACED)) {
            onUpdate(context, widgets, ids);
        } else {
            super.onReceive(context, intent);
        }

        try {
            AlarmManager alarms = (AlarmManager) context.getSystemService(Context.ALARM_SERVICE);
            PendingIntent wake = PendingIntent.getBroadcast(
                context, 0, new Intent(context, Today.class).setAction(refresh),
                PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);
            if (ids.length == 0) {
                alarms.cancel(wake);
            } else {
                File times = new File(context.getFilesDir(), "widget-wakes.txt");
                long next = NextWake.after(System.currentTimeMillis(), TimeZone.getDefault(), times);
                alarms.setWindow(AlarmManager.RTC, next, WINDOW_MS, wake);
            }
        } catch (RuntimeException error) {
            Log.w("TodayWidget", "No alarm set; the periodic update still runs", error);
        }
    }
}
