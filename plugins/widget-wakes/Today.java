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
        String action = intent.getAction();
        AppWidgetManager widgets = AppWidgetManager.getInstance(context);
        if (action == null || widgets == null) return;

        if (action.equals(refreshAction(context))
            || action.equals(Intent.ACTION_TIME_CHANGED)
            || action.equals(Intent.ACTION_TIMEZONE_CHANGED)
            || action.equals(Intent.ACTION_BOOT_COMPLETED)
            || action.equals(Intent.ACTION_MY_PACKAGE_REPLACED)) {
            int[] ids = widgets.getAppWidgetIds(new ComponentName(context, Today.class));
            if (ids.length > 0) onUpdate(context, widgets, ids);
        } else {
            super.onReceive(context, intent);
        }
    }

    /**
     * Only a redraw moves the alarm. An alarm can be due and not yet delivered, and a tap that
     * replaced it would leave the old picture up.
     */
    @Override
    public void onUpdate(Context context, AppWidgetManager widgets, int[] ids) {
        super.onUpdate(context, widgets, ids);
        try {
            File times = new File(context.getFilesDir(), "widget-wakes.txt");
            long next = NextWake.after(System.currentTimeMillis(), TimeZone.getDefault(), times);
            alarms(context).setWindow(AlarmManager.RTC, next, WINDOW_MS, wake(context));
        } catch (RuntimeException error) {
            Log.w("TodayWidget", "No alarm set; the periodic update still runs", error);
        }
    }

    /** Android calls this when the last widget is removed. */
    @Override
    public void onDisabled(Context context) {
        super.onDisabled(context);
        alarms(context).cancel(wake(context));
    }

    /** It must not start with ".WIDGET", which the parent takes for a click. */
    private static String refreshAction(Context context) {
        return context.getPackageName() + ".REFRESH";
    }

    private static AlarmManager alarms(Context context) {
        return (AlarmManager) context.getSystemService(Context.ALARM_SERVICE);
    }

    private static PendingIntent wake(Context context) {
        return PendingIntent.getBroadcast(
            context, 0, new Intent(context, Today.class).setAction(refreshAction(context)),
            PendingIntent.FLAG_UPDATE_CURRENT | PendingIntent.FLAG_IMMUTABLE);
    }
}
