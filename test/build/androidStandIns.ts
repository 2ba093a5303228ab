/**
 * Just enough of Android and React Native, written by hand, to compile and run the widget's Java.
 * They show that its logic is right, and not that it compiles against the real classes.
 */
export const STAND_INS = {
  'android.app.AlarmManager': `class AlarmManager {
    public static final int RTC = 1;
    public void setWindow(int type, long start, long length, PendingIntent wake) { System.out.println("arm " + wake.action); }
    public void cancel(PendingIntent wake) { System.out.println("cancel " + wake.action); }
  }`,
  'android.app.PendingIntent': `class PendingIntent {
    public static final int FLAG_UPDATE_CURRENT = 1, FLAG_IMMUTABLE = 2;
    String action;
    public static PendingIntent getBroadcast(android.content.Context context, int code, android.content.Intent intent, int flags) {
      PendingIntent pending = new PendingIntent();
      pending.action = intent.getAction();
      return pending;
    }
  }`,
  'android.appwidget.AppWidgetManager': `class AppWidgetManager {
    public static final String OPTION_APPWIDGET_MIN_WIDTH = "minWidth", OPTION_APPWIDGET_MAX_WIDTH = "maxWidth",
      OPTION_APPWIDGET_MIN_HEIGHT = "minHeight", OPTION_APPWIDGET_MAX_HEIGHT = "maxHeight";
    public static AppWidgetManager getInstance(android.content.Context context) { return new AppWidgetManager(); }
    public int[] getAppWidgetIds(android.content.ComponentName name) {
      return java.util.stream.IntStream.rangeClosed(1, Integer.getInteger("widgets", 1)).toArray();
    }
    public AppWidgetProviderInfo getAppWidgetInfo(int id) { return id <= Integer.getInteger("widgets", 1) ? new AppWidgetProviderInfo() : null; }
    public android.os.Bundle getAppWidgetOptions(int id) { return new android.os.Bundle(); }
    public java.util.List<AppWidgetProviderInfo> getInstalledProviders() { return null; }
  }`,
  'android.appwidget.AppWidgetProviderInfo': `class AppWidgetProviderInfo { public android.content.ComponentName provider; }`,
  'android.content.ComponentName': `class ComponentName {
    public ComponentName(Context context, Object name) {}
    public String getPackageName() { return null; }
    public String getClassName() { return null; }
    public String getShortClassName() { return null; }
  }`,
  'android.content.ContentProvider': `abstract class ContentProvider {
    public Context getContext() { return new Context(); }
    public abstract boolean onCreate();
    public abstract android.os.ParcelFileDescriptor openFile(android.net.Uri uri, String mode) throws java.io.FileNotFoundException;
    public abstract android.database.Cursor query(android.net.Uri uri, String[] columns, String where, String[] args, String order);
    public abstract String getType(android.net.Uri uri);
    public abstract android.net.Uri insert(android.net.Uri uri, ContentValues values);
    public abstract int delete(android.net.Uri uri, String where, String[] args);
    public abstract int update(android.net.Uri uri, ContentValues values, String where, String[] args);
  }`,
  'android.content.ContentValues': 'class ContentValues {}',
  'android.content.Context': `class Context {
    public static final String ALARM_SERVICE = "alarm";
    public String getPackageName() { return "app"; }
    public java.io.File getFilesDir() { return new java.io.File(System.getProperty("files")); }
    public Object getSystemService(String name) { return new android.app.AlarmManager(); }
    public android.content.res.Resources getResources() { return new android.content.res.Resources(); }
  }`,
  'android.content.Intent': `class Intent {
    public static final String ACTION_TIME_CHANGED = "TIME_SET", ACTION_TIMEZONE_CHANGED = "TIMEZONE_CHANGED",
      ACTION_BOOT_COMPLETED = "BOOT_COMPLETED", ACTION_MY_PACKAGE_REPLACED = "MY_PACKAGE_REPLACED";
    private String action;
    public Intent(Context context, Class<?> receiver) {}
    public Intent setAction(String action) { this.action = action; return this; }
    public String getAction() { return action; }
  }`,
  'android.content.res.Configuration': `class Configuration {
    public static final int ORIENTATION_PORTRAIT = 1;
    public int orientation = Integer.getInteger("orientation", 1), screenWidthDp, screenHeightDp;
  }`,
  'android.content.res.Resources': `class Resources {
    public Configuration getConfiguration() { return new Configuration(); }
    public android.util.DisplayMetrics getDisplayMetrics() { return null; }
  }`,
  'android.database.Cursor': 'interface Cursor {}',
  'android.graphics.Bitmap': `class Bitmap {
    public enum CompressFormat { PNG }
    public boolean compress(CompressFormat format, int quality, java.io.OutputStream out) {
      boolean fits = !Boolean.getBoolean("diskIsFull");
      new java.io.PrintStream(out).print(fits ? "whole" : "part");
      return fits;
    }
  }`,
  'android.net.Uri': `class Uri {
    private String last;
    public String getLastPathSegment() { return last; }
    public static class Builder {
      private final Uri uri = new Uri();
      public Builder scheme(String scheme) { return this; }
      public Builder authority(String authority) { return this; }
      public Builder appendPath(String segment) { uri.last = segment; return this; }
      public Uri build() { return uri; }
    }
  }`,
  'android.os.Bundle': `class Bundle { public int getInt(String key, int absent) { return Integer.getInteger(key, absent); } }`,
  'android.os.ParcelFileDescriptor': `class ParcelFileDescriptor {
    public static final int MODE_READ_ONLY = 1;
    public static ParcelFileDescriptor open(java.io.File file, int mode) { return new ParcelFileDescriptor(); }
  }`,
  'android.util.DisplayMetrics':
    'class DisplayMetrics { public float density; public int densityDpi; }',
  'android.util.Log':
    'class Log { public static void w(String tag, String text, Throwable error) { System.out.println(error); } }',
  'android.util.TypedValue': `class TypedValue {
    public static final int COMPLEX_UNIT_DIP = 1;
    public static float applyDimension(int unit, float value, DisplayMetrics metrics) { return value; }
  }`,
  'androidx.annotation.NonNull': '@interface NonNull {}',
  'androidx.annotation.Nullable': '@interface Nullable {}',
  'com.facebook.react.bridge.Arguments': `class Arguments {
    public static WritableArray createArray() { return null; }
    public static WritableMap createMap() { return null; }
  }`,
  'com.facebook.react.bridge.ReactApplicationContext':
    'class ReactApplicationContext extends android.content.Context {}',
  'com.facebook.react.bridge.WritableArray':
    'interface WritableArray { void pushMap(WritableMap map); }',
  'com.facebook.react.bridge.WritableMap': `interface WritableMap {
    void putString(String key, String value);
    void putInt(String key, int value);
    void putDouble(String key, double value);
    void putMap(String key, WritableMap value);
  }`,
  // This one stands for the library's receiver and for Android's, which it extends.
  'com.reactnativeandroidwidget.RNWidgetProvider': `class RNWidgetProvider {
    public void onReceive(android.content.Context context, android.content.Intent intent) {
      if (intent.getAction().equals("APPWIDGET_UPDATE")) onUpdate(context, null, new int[] {1});
      else if (intent.getAction().equals("APPWIDGET_DISABLED")) onDisabled(context);
      else System.out.println("passed on");
    }
    public void onUpdate(android.content.Context context, android.appwidget.AppWidgetManager widgets, int[] ids) {
      System.out.println("draw " + java.util.Arrays.toString(ids));
    }
    public void onDisabled(android.content.Context context) {}
  }`,
};
